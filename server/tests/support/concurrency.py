from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def send_concurrently(app, request_count, send_request):
    """Call `send_request(client, index)` from `request_count` threads that start together."""
    barrier = Barrier(request_count)

    def send_after_barrier(index):
        client = app.test_client()
        barrier.wait()
        return send_request(client, index)

    with ThreadPoolExecutor(request_count) as executor:
        return list(executor.map(send_after_barrier, range(request_count)))
