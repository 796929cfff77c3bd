import io

from alembic import command
from alembic.script import ScriptDirectory
from sqlalchemy import inspect, text

from windway.migrations import create_alembic_config


def test_history_is_linear(database_url):
    scripts = ScriptDirectory.from_config(create_alembic_config(database_url))

    assert not any(script.is_branch_point for script in scripts.walk_revisions())
    assert len(scripts.get_bases()) == 1


def test_migrations_produce_the_schema_of_the_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = io.StringIO()

    command.check(config)

    assert "No new upgrade operations" in config.stdout.getvalue()


def test_downgrade_removes_every_table(database_url, context):
    config = create_alembic_config(database_url)

    command.downgrade(config, "base")
    table_names = inspect(context.engine).get_table_names()
    command.upgrade(config, "head")

    assert table_names == ["alembic_version"]


def test_every_table_has_the_binary_utf8mb4_collation(context):
    query = text(
        "SELECT DISTINCT table_collation FROM information_schema.tables"
        " WHERE table_schema = DATABASE() AND table_name != 'alembic_version'"
    )
    with context.engine.connect() as connection:
        assert connection.scalars(query).all() == ["utf8mb4_bin"]
