"""Concurrent writes that record which of them the server acknowledged."""

import time
from concurrent.futures import ThreadPoolExecutor

import httpx2

from tests.faults.server_process import wait_until
from tests.visitors import format_minute

THREAD_COUNT = 4
SAMPLE_COUNT = 12
FAILURE_DELAY_SEC = 0.05


class WriteLoad:
    """Saves each of `artwork_ids` as a favourite, one request each, until it is stopped."""

    def __init__(self, client, token, artwork_ids):
        self.acknowledged_ids = []
        self.error_statuses = []
        self._client = client
        self._headers = {"Authorization": f"Bearer {token}"}
        self._executor = ThreadPoolExecutor(THREAD_COUNT)
        for artwork_id in artwork_ids:
            self._executor.submit(self._save_favourite, artwork_id)

    def wait_for_acknowledgements(self):
        expected_count = len(self.acknowledged_ids) + SAMPLE_COUNT
        wait_until(lambda: len(self.acknowledged_ids) >= expected_count)

    def wait_for_errors(self):
        wait_until(lambda: len(self.error_statuses) >= SAMPLE_COUNT)

    def stop(self):
        self._executor.shutdown(cancel_futures=True)

    def _save_favourite(self, artwork_id):
        change = {"artworkId": artwork_id, "isSaved": True, "changedAt": format_minute(0)}
        try:
            response = self._client.put(
                "/favourites", json={"changes": [change]}, headers=self._headers
            )
        except httpx2.TransportError:
            return
        if response.is_success:
            self.acknowledged_ids.append(artwork_id)
        else:
            self.error_statuses.append(response.status_code)
            time.sleep(FAILURE_DELAY_SEC)
