#!/usr/bin/env bash
# Creates the account that server processes use, on a running broker. See docs/vehicles.md.
set -euo pipefail
: "${ADMIN_PASSWORD:?Set ADMIN_PASSWORD to the one given to mosquitto_ctrl dynsec init}"
: "${SERVER_PASSWORD:?Set SERVER_PASSWORD to the one that MQTT_URL will hold}"

# mosquitto_ctrl 2.0 exits with 0 after an error, so only its words tell.
dynsec() {
  local output
  if ! output=$(mosquitto_ctrl -h "${BROKER_HOST:-127.0.0.1}" -p "${BROKER_PORT:-1883}" \
    -u admin -P "$ADMIN_PASSWORD" dynsec "$@" 2>&1) || grep -qi error <<<"$output"; then
    echo "$1 failed. $(tail -n 1 <<<"$output")" >&2
    exit 1
  fi
}

dynsec createRole server
dynsec addRoleACL server subscribeLiteral 'vehicles/+/report' allow
dynsec addRoleACL server publishClientSend 'vehicles/+/command' allow
dynsec addRoleACL server publishClientSend '$CONTROL/dynamic-security/v1' allow
dynsec addRoleACL server subscribeLiteral '$CONTROL/dynamic-security/v1/response' allow
dynsec addRoleACL server publishClientReceive '$CONTROL/dynamic-security/v1/response' allow
dynsec addRoleACL server subscribeLiteral 'gateways/+' allow
dynsec addRoleACL server publishClientSend 'gateways/+' allow
dynsec createClient server -p "$SERVER_PASSWORD"
dynsec addClientRole server server
echo 'The account "server" is ready.'
