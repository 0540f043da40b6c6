{% extends "web/base.html" %}
{% from "web/components.html" import illustration %}

{% block title %}{{ title }}{% endblock %}

{% block main %}
<div class="panel">
    {{ illustration(icon_name) }}
    <h1>{{ title }}</h1>
    <p>{{ description }}</p>
    <a class="button" href="{{ url_for('web.show_home') }}">Go to Gatefold</a>
</div>
{% endblock %}
