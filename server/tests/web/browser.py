"""Helpers that use the web pages through a Flask test client."""

import re
from html import unescape

from tests.api_client import PASSWORD

MARKUP = "\"'><b id=injected>"


def submit_form(browser, page_path, action_path=None, **fields):
    """Open `page_path`, then post its hidden fields together with `fields`."""
    return browser.post(
        action_path or page_path, data=read_hidden_fields(browser, page_path) | fields
    )


def read_hidden_fields(browser, page_path):
    html = browser.get(page_path).text
    return dict(re.findall(r'name="(csrf_token|nonce)"[^>]* value="([^"]+)"', html))


def sign_in_owner(browser, email, password=PASSWORD):
    return submit_form(browser, "/my/sign-in", email=email, password=password)


def find_texts(response, class_name):
    """Return the text that starts each element whose class is `class_name`."""
    texts = re.findall(rf'class="{class_name}"[^>]*>([^<]*)', response.text)
    return [unescape(text).strip() for text in texts]


def find_link(response, label):
    """Return the address of the link whose aria-label is `label`."""
    return unescape(re.search(rf'href="([^"]+)"[^>]*aria-label="{label}"', response.text)[1])
