-- @socket.io/postgres-adapter stores here the events that are too large for NOTIFY.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
