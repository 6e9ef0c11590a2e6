import pytest

from tests.contract.scenario import create_placeholders, create_scenario


@pytest.fixture
def scenario(app):
    return create_scenario()


@pytest.fixture
def placeholders(scenario):
    return create_placeholders(scenario)
