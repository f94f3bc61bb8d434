"""The worker and the scheduler in development: `celery -A dev.worker worker`."""

from dev.settings import DevSettings
from dev.stores import create_stand_in_store_clients
from earword.worker import create_worker_adapters, create_worker_app

settings = DevSettings()
app = create_worker_app(settings, create_worker_adapters(settings, create_stand_in_store_clients()))
