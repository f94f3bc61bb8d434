"""The worker and the scheduler in development: `celery -A dev.worker worker`."""

import warnings

from celery.exceptions import SecurityWarning

from dev.settings import DevSettings
from dev.stores import create_stand_in_store_clients
from earword.worker import create_worker_adapters, create_worker_app

# Celery warns about running as root, which is usual in a development container.
warnings.filterwarnings("ignore", category=SecurityWarning)

settings = DevSettings()
app = create_worker_app(settings, create_worker_adapters(settings, create_stand_in_store_clients()))
