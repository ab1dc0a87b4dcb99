class RecordingJobQueue:
    """A JobQueue that records the calls and runs nothing."""

    def __init__(self):
        self.job_names = []
        self.reconciliation_request_count = 0

    def enqueue_job(self, job_name):
        self.job_names.append(job_name)

    def request_reconciliation(self):
        self.reconciliation_request_count += 1
