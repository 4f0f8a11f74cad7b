#!/usr/bin/env bash
# Installs the package outside the checkout, then tries `demo` and `serve` from there.
# It installs a fresh tarball, or what is given, such as git+file:///path/to/checkout.
set -euo pipefail
folder=$(mktemp -d)
trap 'kill $(jobs -p) 2>/dev/null || true; rm -rf "$folder"' EXIT

package=${1:-$folder/$(npm pack --silent --pack-destination "$folder")}
cd "$folder"
npm install --global --prefix "$folder" --no-audit --no-fund "$package"
export PATH=$folder/bin:$PATH PORT=0

# Starts a command, and sets `url` from the first address that it prints.
start() {
  smart-meter "$1" >"$1.log" 2>&1 &
  until url=$(grep -Eom1 'http://127.0.0.1:[0-9]+' "$1.log"); do
    kill -0 $! 2>/dev/null || { cat "$1.log"; exit 1; }
    sleep 0.2
  done
}
get() { curl --fail --silent --show-error --noproxy '*' "${@:2}" "$url$1"; }
stop() { kill $! && wait $!; }

start demo
script=$(get /app/ | grep -Eom1 '/app/[^"]+\.js')
get "$script" --output /dev/null
token=$(DATA_DIR=.demo-data smart-meter user token demo@example.com)
[[ $(get /meters --oauth2-bearer "$token") == *solar_6ch* ]]
stop

start serve
get /health --output /dev/null
smart-meter user add owner@example.com <<<"a password for this check"
[[ $(get /meters --oauth2-bearer "$(smart-meter user token owner@example.com)") == '[]' ]]
stop

echo "smart-meter $(smart-meter --version) works when installed from $package"
