from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(context):
    """Yield a list that receives each SQL statement, whether SQLAlchemy or asyncpg executes it."""
    statements = []

    def record_session_statement(connection, cursor, statement, *_):
        statements.append(statement)

    def record_driver_statement(record):
        if record.query.startswith(("SELECT", "WITH")):
            statements.append(record.query)

    def add_logger(dbapi_connection, *_):
        dbapi_connection.driver_connection.add_query_logger(record_driver_statement)

    def remove_logger(dbapi_connection, *_):
        dbapi_connection.driver_connection.remove_query_logger(record_driver_statement)

    engine = context.read_engine.sync_engine
    listeners = {
        "before_cursor_execute": record_session_statement,
        "checkout": add_logger,
        "checkin": remove_logger,
    }
    for name, listener in listeners.items():
        event.listen(engine, name, listener)
    try:
        yield statements
    finally:
        for name, listener in listeners.items():
            event.remove(engine, name, listener)
