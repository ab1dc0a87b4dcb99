from datetime import datetime
from typing import Literal

from sqlalchemy.orm import Mapped, mapped_column

from pultino.database import Base, CreationTime
from pultino.jobs.queue import JobName


class OutgoingMail(Base):
    """A message that has not been delivered. The row is deleted once the SMTP server has accepted it."""

    __tablename__ = "outgoing_mail"

    id: Mapped[int] = mapped_column(primary_key=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    # The body can hold a pairing code.
    encrypted_body: Mapped[str]
    status: Mapped[Literal["queued", "delayed", "refused"]] = mapped_column(server_default="queued")
    created_at: Mapped[CreationTime]


class JobRun(Base):
    """The last start of each job. A recent one shows that the scheduler, Redis and a worker are running."""

    __tablename__ = "job_runs"

    job_name: Mapped[JobName] = mapped_column(primary_key=True)
    started_at: Mapped[datetime]
