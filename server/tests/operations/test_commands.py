import pytest
from typer.testing import CliRunner

from dev.processes import find_free_port, format_environment
from dev.settings import SERVER_DIRECTORY
from windway.cli import app as cli


@pytest.fixture
def run_command(settings):
    def invoke_cli(*arguments, **variables):
        return CliRunner().invoke(cli, arguments, env=format_environment(settings) | variables)

    return invoke_cli


def test_grant_gives_premium_without_an_end_date(client, run_command, player):
    run_command("grant", "Player@Example.com")

    entitlement = client.get("/entitlement", headers=player.headers).json()
    assert (entitlement["active"], entitlement["expiresAt"]) == (True, None)


def test_grant_for_some_days_has_an_end_date(client, run_command, player):
    run_command("grant", "player@example.com", "--days", "30")

    assert client.get("/entitlement", headers=player.headers).json()["expiresAt"] is not None


def test_revoke_removes_premium(client, run_command, player):
    run_command("grant", "player@example.com")
    run_command("revoke", "player@example.com")

    assert client.get("/entitlement", headers=player.headers).json()["active"] is False


def test_grant_to_an_unknown_address_fails(run_command):
    result = run_command("grant", "nobody@example.com")

    assert result.exit_code == 1
    assert "No account has the email address nobody@example.com" in result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "too-short"),
        ("SMTP_HOST", ""),
        ("DATABASE_URL", "postgresql://localhost/windway"),
        ("DATABASE_URL", "mysql://localhost:port/windway"),
        ("REDIS_URL", "redis://localhost:port/0"),
        ("APPLE_CLIENT_ID", "without.its.key"),
        ("APPLE_PRIVATE_KEY", "not-a-pem-key"),
        ("GUEST_RATE_PER_CLIENT", "often"),
    ],
)
def test_invalid_setting_is_named_in_one_line(run_command, name, value):
    result = run_command("migrate", **{name: value})

    (line,) = result.stderr.splitlines()
    assert result.exit_code == 1
    assert name in line


def test_unreachable_database_is_named_without_its_password(run_command):
    database_url = f"mysql://windway:secret-password@127.0.0.1:{find_free_port()}/windway"

    result = run_command("migrate", DATABASE_URL=database_url)

    assert "DATABASE_URL" in result.stderr
    assert "secret-password" not in result.stderr


def test_committed_openapi_document_is_current(run_command):
    assert run_command("openapi", str(SERVER_DIRECTORY / "openapi.json"), "--check").exit_code == 0


def test_stale_openapi_document_fails_the_check(run_command, tmp_path):
    (tmp_path / "openapi.json").write_text("{}")

    assert run_command("openapi", str(tmp_path / "openapi.json"), "--check").exit_code == 1
