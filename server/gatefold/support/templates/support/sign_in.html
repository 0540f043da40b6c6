{% extends "web/base.html" %}
{% from "web/components.html" import illustration, sign_in_form %}

{% block title %}Support sign-in{% endblock %}

{% block main %}
<div class="panel">
    {{ illustration("chat") }}
    <h1>Support sign-in</h1>
    <p>For the support team. Looking for help? Tap “?” in the app.</p>
    {{ sign_in_form(form) }}
</div>
{% endblock %}
