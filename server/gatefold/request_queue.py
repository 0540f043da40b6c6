"""Admission of requests in the order of arrival.

SQLAlchemy's pool gives a free connection to whichever thread asks next. Under overload, new
requests therefore overtake waiting ones, and some of those wait until they time out.
"""

from collections import deque
from collections.abc import Iterable
from threading import Event, Lock
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment


class FifoSemaphore:
    def __init__(self, slot_count: int) -> None:
        self._free_slot_count = slot_count
        self._waiters: deque[Event] = deque()
        self._lock = Lock()

    def request_slot(self) -> Event:
        """Return an event that is set once the caller holds a slot."""
        granted = Event()
        with self._lock:
            if self._free_slot_count:
                self._free_slot_count -= 1
                granted.set()
            else:
                self._waiters.append(granted)
        return granted

    def release_slot(self) -> None:
        with self._lock:
            if self._waiters:
                self._waiters.popleft().set()
            else:
                self._free_slot_count += 1


class RequestQueueMiddleware:
    def __init__(self, wsgi_app: WSGIApplication, concurrency: int) -> None:
        self._wsgi_app = wsgi_app
        self._semaphore = FifoSemaphore(concurrency)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        self._semaphore.request_slot().wait()
        try:
            return self._wsgi_app(environ, start_response)
        finally:
            self._semaphore.release_slot()
