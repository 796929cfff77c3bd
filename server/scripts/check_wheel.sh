#!/usr/bin/env bash
# Builds the wheel, installs it outside the checkout, and checks that it migrates and serves.
# The database of WHEEL_DATABASE_URL is dropped first. Needs Poetry, MySQL and Redis.
set -euo pipefail

cd "$(dirname "$0")/.."
export DATABASE_URL=${WHEEL_DATABASE_URL:-mysql://root@127.0.0.1:3306/windway_wheel}
export REDIS_URL=${REDIS_URL:-redis://127.0.0.1:6379/0}
export REDIS_PREFIX=windway:wheel-check:$$
export SECRET_KEY=wheel-check-secret-key-that-protects-nothing
export SMTP_HOST=127.0.0.1 MAIL_FROM=sign-in@example.com

work_directory=$(mktemp -d)
export MEDIA_DIRECTORY=$work_directory/media
server_pid=
trap '[ -z "$server_pid" ] || { kill "$server_pid"; wait "$server_pid"; } || true; rm -rf "$work_directory"' EXIT

poetry build --quiet --format wheel --output "$work_directory"
wheel=$(echo "$work_directory"/*.whl)
.venv/bin/python - "$wheel" <<'PYTHON'
import os
import sys
from zipfile import ZipFile

from dev.storage import create_database

wheel = ZipFile(sys.argv[1])
for name in wheel.namelist():
    assert name.startswith(("windway/", "windway-")), f"{name} does not belong in the wheel"
    if name.endswith(".py"):
        assert b"from dev" not in wheel.read(name), f"{name} imports from dev"
create_database(os.environ["DATABASE_URL"], should_reset=True)
PYTHON
port=$(.venv/bin/python -c "from dev.processes import find_free_port; print(find_free_port())")

# The locked versions apply, but only what the wheel declares is installed.
poetry show --only main --no-ansi | awk '{ print $1 "==" $2 }' >"$work_directory/constraints.txt"
.venv/bin/python -m venv "$work_directory/venv"
cd "$work_directory"
venv/bin/pip install --quiet --no-compile --constraint constraints.txt "$wheel"

venv/bin/windway migrate
venv/bin/windway serve --port "$port" &
server_pid=$!

send_request() {
  curl --silent --show-error --fail --output /dev/null "${@:2}" "http://127.0.0.1:$port$1"
}
send_request /health --retry 60 --retry-delay 1 --retry-connrefused --no-show-error
send_request /auth/guest --request POST
send_request /catalogue
echo "The wheel installs, migrates and serves."
