from pultino.settings import Settings


def create_settings(database_url, photo_directory):
    return Settings(
        database_url=database_url,
        secret_key="5f1c9a7e3b8d40261f7a9c3e5b0d8246a1c7e9f3",
        public_url="https://testserver",
        photo_directory=photo_directory,
    )
