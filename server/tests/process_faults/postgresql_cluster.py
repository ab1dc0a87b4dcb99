"""A PostgreSQL cluster of the tests' own, which they can kill."""

import os
import pwd
import shutil
import signal
import subprocess
from contextlib import contextmanager
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory

from tests.support.processes import find_free_port, wait_until


@cache
def find_program_directory():
    """Debian keeps initdb and postgres outside PATH."""
    if initdb_path := shutil.which("initdb"):
        return Path(initdb_path).resolve().parent
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())


def get_owner_options():
    """PostgreSQL refuses to run as root."""
    if os.geteuid() != 0:
        return {}
    account = pwd.getpwnam("nobody")
    return {"user": account.pw_uid, "group": account.pw_gid}


def list_child_process_ids(parent_id):
    lines = subprocess.check_output(["ps", "-A", "-o", "pid=,ppid="], text=True).splitlines()
    return [int(process_id) for process_id, ppid in map(str.split, lines) if int(ppid) == parent_id]


class PostgresqlCluster:
    def __init__(self, directory):
        self.port = find_free_port()
        self.url = f"postgresql://pultino@127.0.0.1:{self.port}/postgres"
        self.directory = directory
        self.process = None

    def start_program(self, name, *arguments):
        command = [find_program_directory() / name, *arguments]
        return subprocess.Popen(command, cwd=self.directory, stdout=subprocess.DEVNULL, **get_owner_options())

    def create_files(self):
        if owner_options := get_owner_options():
            shutil.chown(self.directory, **owner_options)
        options = ["--username=pultino", "--auth=trust", "--encoding=UTF8", "--locale=C", "--no-sync"]
        assert self.start_program("initdb", "--pgdata=data", *options).wait() == 0, "initdb failed"

    def start_server(self):
        def is_ready():
            # After a kill, postgres exits at once while an old backend still holds the shared memory.
            if self.process is None or self.process.poll() is not None:
                self.process = self.start_program("postgres", "-Ddata", "-h127.0.0.1", f"-p{self.port}", "-k", "")
            return self.start_program("pg_isready", f"--dbname={self.url}").wait() == 0

        wait_until(is_ready, f"PostgreSQL accepted connections on port {self.port}")

    def kill_server(self):
        """Each backend has its own process group. The stopped postmaster neither forks nor reaps one meanwhile."""
        self.process.send_signal(signal.SIGSTOP)
        for process_id in list_child_process_ids(self.process.pid):
            os.kill(process_id, signal.SIGKILL)
        self.process.kill()
        self.process.wait()

    def stop_server(self):
        self.process.send_signal(signal.SIGQUIT)
        self.process.wait()


@contextmanager
def run_postgresql_cluster():
    # The directories of tmp_path are accessible only to the user that runs the tests.
    with TemporaryDirectory(prefix="pultino-postgresql-") as directory:
        cluster = PostgresqlCluster(directory)
        cluster.create_files()
        try:
            cluster.start_server()
            yield cluster
        finally:
            cluster.stop_server()
