{% extends "share/layout.html" %}
{% from "web/components.html" import illustration %}

{% block title %}This album is not available{% endblock %}

{% block main %}
<div class="panel">
    {{ illustration("disc") }}
    <h1>{{ self.title() }}</h1>
    <p>It may have been removed from the list.</p>
    <a class="button button-primary" href="{{ build_list_url() }}">Back to the List</a>
</div>
{% endblock %}
