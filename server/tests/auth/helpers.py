from concurrent.futures import ThreadPoolExecutor

EMAIL = "maya@example.org"
PASSWORD = "correct horse battery"


def request_code(client, email=EMAIL):
    return client.post("/v1/auth/code", json={"email": email})


def verify_code(client, verification_code, email=EMAIL, **fields):
    body = {"email": email, "verificationCode": verification_code, **fields}
    return client.post("/v1/auth/code/verify", json=body)


def verify_password(client, email, password=PASSWORD):
    return client.post("/v1/auth/password/verify", json={"email": email, "password": password})


def set_password(client, user, password=PASSWORD):
    return client.put("/v1/me/password", json={"password": password}, headers=user.headers)


def get_profile_status(client, headers):
    return client.get("/v1/me", headers=headers).status_code


def send_in_parallel(send_request, request_count):
    """Return the sorted status codes."""
    with ThreadPoolExecutor(request_count) as executor:
        futures = [executor.submit(send_request) for _ in range(request_count)]
    return sorted(future.result().status_code for future in futures)
