import click
from flask.cli import AppGroup

from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.sync.epoch import get_sync_epoch, rotate_sync_epoch
from gatefold.sync.purge import purge_expired_data

command_group = AppGroup("sync", help="Maintain the synced albums.")


@command_group.command("purge")
def run_purge() -> None:
    """Erase albums deleted, and covers unused, for 30 days."""
    counts = purge_expired_data(db.session, get_current_time())
    click.echo(f"Purged albums: {counts.album_count}. Removed covers: {counts.cover_count}.")


@command_group.command("rotate-epoch")
def rotate_epoch() -> None:
    """Make all devices upload their data again. Run it after a database restore."""
    rotate_sync_epoch(db.session)
    db.session.commit()
    click.echo(f"The sync epoch is now {get_sync_epoch(db.session)}.")
