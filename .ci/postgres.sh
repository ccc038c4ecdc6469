# shellcheck shell=bash
# Source this file on Debian. It starts a throwaway PostgreSQL on a free loopback
# port, exports TEST_DATABASE_URL, and takes the shell's EXIT trap to stop it.

postgres_as_root() {
  if [ "$(id -u)" = 0 ]; then "$@"; else sudo "$@"; fi
}

# The server refuses to run as root.
postgres_as_owner() {
  if [ "$(id -u)" = 0 ]; then
    (cd / && PATH="$PATH:/usr/sbin:/sbin" runuser -u nobody -- "$@")
  else
    "$@"
  fi
}

postgres_find_binaries() {
  local initdb
  initdb=$(printf '%s\n' /usr/lib/postgresql/*/bin/initdb | sort -V | tail -n 1)
  [ -x "$initdb" ] && POSTGRES_BIN=${initdb%/initdb}
}

postgres_install() {
  postgres_as_root apt-get update -qq &&
    postgres_as_root env DEBIAN_FRONTEND=noninteractive \
      apt-get install -y -qq --no-install-recommends postgresql &&
    postgres_find_binaries
}

postgres_stop() {
  postgres_as_owner "$POSTGRES_BIN/pg_ctl" stop --silent --mode=immediate \
    --pgdata="$POSTGRES_FOLDER/data" || true
  rm -rf "$POSTGRES_FOLDER"
}

postgres_start() {
  postgres_find_binaries || postgres_install || return
  POSTGRES_FOLDER=$(mktemp -d /tmp/postgres.XXXXXX) || return
  trap postgres_stop EXIT
  if [ "$(id -u)" = 0 ]; then chown nobody "$POSTGRES_FOLDER"; fi
  postgres_as_owner "$POSTGRES_BIN/initdb" --pgdata="$POSTGRES_FOLDER/data" \
    --username=relay --auth=trust --encoding=UTF8 --no-locale --no-sync >/dev/null || return

  # A port that is taken fails the start, and another is tried.
  local port
  for port in $(shuf -i 20000-32000 -n 5); do
    if postgres_as_owner "$POSTGRES_BIN/pg_ctl" start --silent --wait \
      --pgdata="$POSTGRES_FOLDER/data" --log="$POSTGRES_FOLDER/log" \
      --options="-h 127.0.0.1 -p $port -k $POSTGRES_FOLDER -c fsync=off"; then
      export TEST_DATABASE_URL="postgres://relay@127.0.0.1:$port/postgres"
      return
    fi
  done
  cat "$POSTGRES_FOLDER/log" >&2
  return 1
}

postgres_start
