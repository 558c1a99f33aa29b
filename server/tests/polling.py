from tenacity import Retrying, retry_if_not_result, stop_after_delay, wait_fixed


def wait_until(condition):
    Retrying(retry=retry_if_not_result(bool), stop=stop_after_delay(30), wait=wait_fixed(0.02))(
        condition
    )
