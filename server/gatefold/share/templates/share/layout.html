{# The frame of the list and album pages, for a shared link and for the signed-in owner. #}
{% extends "web/base.html" %}
{% from "web/components.html" import sign_out_form %}

{% block head %}
{% if not viewer.is_owner %}
<meta property="og:type" content="website">
<meta property="og:site_name" content="Gatefold">
<meta property="og:title" content="{{ self.title() }}">
<meta property="og:description" content="{% block description %}{% endblock %}">
<meta property="og:url" content="{{ build_public_url(request.path) }}">
{% set image_url = cover_url or url_for("assets.get_file", filename="link-preview.jpg") %}
<meta property="og:image" content="{{ build_public_url(image_url) if image_url.startswith('/') else image_url }}">
<meta name="twitter:card" content="{{ 'summary' if cover_url else 'summary_large_image' }}">
{% endif %}
{% endblock %}

{% block home_url %}{{ viewer.list_path }}{% endblock %}

{% block actions %}
{% if viewer.is_owner %}{{ sign_out_form(url_for("owner.sign_out")) }}{% else %}<span class="badge">Read-only</span>{% endif %}
{% endblock %}

{% block footer_links %}
{% if viewer.is_owner %}<a href="{{ url_for('owner.delete_account') }}">Delete Account</a>{% endif %}
{% endblock %}
