"""The validated settings of the connection. The type of each validation error is a code for the admin page."""

from typing import Annotated

from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding
from pydantic import (
    BaseModel,
    ConfigDict,
    Field,
    HttpUrl,
    SecretStr,
    StringConstraints,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_core import PydanticCustomError

from pultino.school_system.models import CertificateTrust

SchemaName = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[\w$-][\w$.-]{0,99}$")]
# HTTP Basic authentication cannot carry a colon in the username.
Username = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^:\x00-\x1f]{1,200}$")]


class ConnectionSettings(BaseModel):
    model_config = ConfigDict(frozen=True, hide_input_in_errors=True)

    base_url: str
    schema_name: SchemaName
    username: Username
    password: SecretStr = Field(min_length=1, max_length=1000)
    certificate_trust: CertificateTrust = "system"
    certificate_pem: str | None = Field(default=None, validate_default=True)

    @field_validator("base_url")
    @classmethod
    def normalize_base_url(cls, text: str) -> str:
        address = text.strip()
        try:
            url = HttpUrl(address if "://" in address else f"https://{address}")
        except ValidationError as error:
            raise PydanticCustomError("address_invalid", "base_url is not a valid URL") from error
        if url.scheme != "https":
            raise PydanticCustomError("https_required", "base_url must use https")
        if url.username or url.password or url.query is not None or url.fragment is not None:
            raise PydanticCustomError("address_invalid", "base_url must have no credentials, query or fragment")
        return str(url).rstrip("/")

    @field_validator("certificate_pem")
    @classmethod
    def normalize_certificate_pem(cls, text: str | None, info: ValidationInfo) -> str | None:
        """Keep only the certificates, so that a private key in the same file is never stored."""
        if info.data.get("certificate_trust", "system") == "system":
            return None
        if text is None or not text.strip():
            raise PydanticCustomError("certificate_required", "certificate_trust requires certificate_pem")
        try:
            certificates = x509.load_pem_x509_certificates(text.encode())
        except ValueError as error:
            raise PydanticCustomError("certificate_invalid", "certificate_pem is not a PEM certificate") from error
        return "".join(certificate.public_bytes(Encoding.PEM).decode() for certificate in certificates)
