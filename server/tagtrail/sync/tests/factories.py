import uuid


def build_batch(payloads):
    return [{"idempotencyKey": str(uuid.uuid4()), "record": payload} for payload in payloads]
