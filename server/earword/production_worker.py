"""The worker and the scheduler in production: `celery -A earword.production_worker worker`."""

from earword.settings import ServerSettings
from earword.worker import create_worker_adapters, create_worker_app

settings = ServerSettings()
app = create_worker_app(settings, create_worker_adapters(settings))
