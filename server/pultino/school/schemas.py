from pultino.schemas import ApiModel


class ExposureSchema(ApiModel):
    photos: bool
    date_of_birth: bool
    phone: bool
    email: bool
    guardian: bool
