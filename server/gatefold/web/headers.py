from flask import Response

CONTENT_SECURITY_POLICY = {
    "default-src": "'none'",
    "style-src": "'self'",
    "font-src": "'self'",
    # The browser loads an album's coverUrl directly; the server never requests it.
    "img-src": "'self' https:",
    "form-action": "'self'",
    "base-uri": "'none'",
    "frame-ancestors": "'none'",
}

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}


def add_security_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    response.content_security_policy.update(CONTENT_SECURITY_POLICY)
    return response


def allow_own_scripts(response: Response) -> Response:
    response.content_security_policy.update({"script-src": "'self'", "connect-src": "'self'"})
    return response
