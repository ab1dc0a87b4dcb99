from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from pultino.database import Base


class ThrottleCounter(Base):
    """The unsuccessful sign-in attempts for one key. The key is hashed because it can hold a mistyped password."""

    __tablename__ = "throttle_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
