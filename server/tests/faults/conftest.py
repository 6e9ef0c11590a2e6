import pytest

from dev.production_stack import run_production_stack, wait_until


@pytest.fixture(scope="session")
def running_stack():
    with run_production_stack(worker_count=2) as stack:
        yield stack


@pytest.fixture
def stack(running_stack):
    """The production stack. Processes that a test killed are started again afterwards."""
    yield running_stack
    print(running_stack.read_log("worker")[-5000:])
    for name in running_stack.commands.keys() - running_stack.processes.keys():
        running_stack.start_process(name)
    wait_until(running_stack.is_healthy)
