#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL on loopback.
set -euo pipefail

programs=$(dirname "$(command -v initdb || ls -v /usr/lib/postgresql/*/bin/initdb | tail -1)")
folder=$(mktemp -d)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => s.close(console.log(String(s.address().port))))")

# PostgreSQL refuses to run as root.
as_owner=(env)
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
postgres_tool() { (cd "$folder" && "${as_owner[@]}" "$programs/$1" -D data "${@:2}" >/dev/null); }

trap 'postgres_tool pg_ctl -m immediate stop; rm -rf "$folder"' EXIT
postgres_tool initdb -U postgres -A trust -E UTF8 --no-sync
postgres_tool pg_ctl -l log -w -o "-h 127.0.0.1 -p $port -k $folder" start
TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
