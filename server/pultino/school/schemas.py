from pultino.schemas import ApiModel


class ExposureSchema(ApiModel, frozen=True):
    photos: bool
    date_of_birth: bool
    phone: bool
    email: bool
    guardian: bool
