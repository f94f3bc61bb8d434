"""The worker and the scheduler in production: `celery -A earword.production_worker worker`."""

from earword.billing.factory import create_store_clients
from earword.billing.settings import BillingSettings
from earword.settings import ServerSettings
from earword.worker import create_worker_adapters, create_worker_app

settings = ServerSettings()
adapters = create_worker_adapters(settings, create_store_clients(BillingSettings()))
app = create_worker_app(settings, adapters)
