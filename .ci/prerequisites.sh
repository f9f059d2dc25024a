# Sourced by .ci/run. Each function does nothing if its prerequisite is present.

tools_directory=${XDG_CACHE_HOME:-$HOME/.cache}/glassoff-ci
temporary_directory=$(mktemp -d)
postgres_directory=$temporary_directory/postgres
redis_pid=
export PATH=$tools_directory/node/bin:$tools_directory/bin:$PATH

has_command() {
  command -v "$1" >/dev/null
}

install_debian_packages() {
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends "$@"
}

install_system_packages() {
  local packages=()
  has_command git || packages+=(git)
  has_command chromium || packages+=(chromium)
  has_command psql || packages+=(postgresql-client)
  has_command redis-server || packages+=(redis-server)
  python3 -c 'import ensurepip' 2>/dev/null || packages+=(python3-venv ca-certificates)
  [[ -f /usr/share/fonts/truetype/noto/NotoColorEmoji.ttf ]] || packages+=(fonts-noto-color-emoji)
  if ((${#packages[@]} > 0)); then
    install_debian_packages "${packages[@]}"
  fi
}

install_node() {
  [[ $(node --version 2>/dev/null) == v24.* ]] && return
  if ! has_command micromamba; then
    echo 'Node 24 is missing, and installing it needs micromamba on PATH.' >&2
    return 1
  fi
  micromamba create --yes --quiet --prefix "$tools_directory/node" --channel conda-forge nodejs=24
  hash -r
}

install_poetry() {
  [[ $(poetry --version 2>/dev/null) == *'version 2.'* ]] && return
  python3 -m venv "$tools_directory/poetry"
  "$tools_directory/poetry/bin/pip" install --quiet 'poetry>=2.2,<3'
  mkdir -p "$tools_directory/bin"
  ln -sf "$tools_directory/poetry/bin/poetry" "$tools_directory/bin/poetry"
  hash -r
}

run_pg_ctl() {
  local executables=(/usr/lib/postgresql/*/bin/pg_ctl)
  runuser -u postgres -- env -C / "${executables[-1]}" --silent --pgdata "$postgres_directory" "$@"
}

# Debian's own cluster requires a password, so this starts a temporary one.
start_postgres() {
  psql --no-password "$POSTGRES_URL" -c '' 2>/dev/null && return
  compgen -G '/usr/lib/postgresql/*/bin/pg_ctl' >/dev/null || install_debian_packages postgresql
  chmod o+x "$temporary_directory"
  install -d -o postgres "$postgres_directory"
  run_pg_ctl initdb -o '--auth=trust --encoding=UTF8 --locale=C.UTF-8'
  run_pg_ctl start -o '-p 15432' --log "$postgres_directory/server.log"
  POSTGRES_URL=postgresql://postgres@127.0.0.1:15432/postgres
}

start_redis() {
  redis-cli -u "$REDIS_URL" ping &>/dev/null && return
  redis-server --bind 127.0.0.1 --port 16379 --save '' --dir "$temporary_directory" >/dev/null &
  redis_pid=$!
  REDIS_URL=redis://127.0.0.1:16379/0
}

stop_services() {
  if [[ -f $postgres_directory/postmaster.pid ]]; then
    run_pg_ctl stop
  fi
  if [[ -n $redis_pid ]]; then
    kill "$redis_pid"
  fi
  rm -rf "$temporary_directory"
}
