from datetime import timedelta


def add_idle_days(database, day_count):
    database.execute("UPDATE devices SET last_seen_at = last_seen_at - %s", [timedelta(day_count)])


def count_lock_waiters(database):
    return database.execute(
        "SELECT FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event_type = 'Lock'"
    ).rowcount
