"""The development entry of the worker: `python -m dev.worker`."""

from dahara.worker import run_worker
from dev.message_log import create_dev_gateways, get_message_log
from dev.settings import build_dev_settings

if __name__ == "__main__":
    settings = build_dev_settings()
    run_worker(settings, create_dev_gateways(settings, get_message_log()), log_level="WARNING")
