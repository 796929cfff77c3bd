import pytest

from tests.sync.support import SyncDevice


@pytest.fixture
def phone(client, sign_in):
    return SyncDevice(client, sign_in())


@pytest.fixture
def tablet(client, sign_in):
    """A second device of the same account as `phone`."""
    return SyncDevice(client, sign_in())
