from gatefold.request_queue import FifoSemaphore


def test_released_slot_goes_to_the_oldest_waiter():
    semaphore = FifoSemaphore(1)
    grants = [semaphore.request_slot() for _ in range(3)]

    semaphore.release_slot()
    grants.append(semaphore.request_slot())

    assert [grant.is_set() for grant in grants] == [True, True, False, False]


def test_slot_without_a_waiter_becomes_free():
    semaphore = FifoSemaphore(1)
    semaphore.request_slot()

    semaphore.release_slot()

    assert semaphore.request_slot().is_set()
