{% from "web/components.html" import stylesheet %}
<!doctype html>
<html lang="en">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex, nofollow">
    <meta name="theme-color" content="#7a3410" media="(prefers-color-scheme: dark)">
    <meta name="theme-color" content="#ffdfb8" media="(prefers-color-scheme: light)">
    <title>{% block title %}{% endblock %} · Gatefold</title>
    <link rel="icon" href="{{ url_for('assets.get_file', filename='favicon.svg') }}" type="image/svg+xml">
    <link rel="preload" href="{{ url_for('assets.get_font') }}" as="font" type="font/ttf" crossorigin>
    {{ stylesheet("base") }}
    {{ stylesheet("controls") }}
    {{ stylesheet("cover") }}
    {% block head %}{% endblock %}
</head>
<body>
    <header class="site-header">
        {% block back %}{% endblock %}
        <a class="brand" href="{% block home_url %}{{ url_for('web.show_home') }}{% endblock %}">
            <svg viewBox="0 0 24 24" aria-hidden="true">
                <circle cx="12" cy="12" r="11"/>
                <circle class="groove" cx="12" cy="12" r="4.2" stroke-width="1.3"/>
                <circle class="groove" cx="12" cy="12" r=".7" stroke-width="1.4"/>
            </svg>
            Gatefold
        </a>
        {% block actions %}{% endblock %}
    </header>
    <main>{% block main %}{% endblock %}</main>
    {% block footer %}
    <footer class="site-footer">
        <p>Gatefold, the catalog for CDs and vinyl</p>
        {% block footer_links %}{% endblock %}
    </footer>
    {% endblock %}
</body>
</html>
