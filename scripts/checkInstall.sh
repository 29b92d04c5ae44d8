#!/usr/bin/env bash
# Installs the product outside the checkout, from `npm pack` or from this repository's git URL, and runs it.
# usage: scripts/checkInstall.sh pack|git
set -euo pipefail

checkout=$(cd "$(dirname "$0")/.." && pwd)
folder=$(mktemp -d)
server=
trap '[ -z "$server" ] || kill "$server"; rm -rf "$folder"' EXIT

case "${1:-}" in
  pack) source=$folder/$(cd "$checkout" && npm pack --silent --pack-destination "$folder") ;;
  git) source=git+file://$checkout ;;
  *) echo "usage: $0 pack|git" >&2 && exit 2 ;;
esac

cd "$folder"
echo '{}' >package.json
npm install "$source"
if ls node_modules | grep -E 'react|metro|vite|typescript'; then
  echo "Build tools were installed with the server." >&2 && exit 1
fi

node_modules/.bin/bore-log-field serve --port 0 >output &
server=$!
until url=$(grep -o 'is listening on .*' output | cut -d' ' -f4); do
  kill -0 "$server"
  sleep 0.2
done
page=$(curl -fsSL "$url/")
for path in /health /app/sw.js $(grep -o '/app/assets/[^"]*' <<<"$page"); do
  curl -fsS -o /dev/null "$url$path"
done
grep -q '<title>Bore Log Field' <<<"$page"
node_modules/.bin/bore-log-field backup backup.db
echo "Installed from $1, it runs on Node $(node --version) in $(du -sh node_modules | cut -f1)."
