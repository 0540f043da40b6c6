{% extends "web/base.html" %}
{% from "web/components.html" import illustration, sign_in_form %}

{% block title %}Sign in{% endblock %}

{% block main %}
<div class="panel">
    {{ illustration("lock") }}
    <h1>{{ "Delete your account" if is_deletion_next else "See your albums" }}</h1>
    <p>Sign in with the account you use in the Gatefold app.</p>
    {{ sign_in_form(form) }}
    <p>Forgot your password? Reset it on the app’s Account screen.</p>
</div>
{% endblock %}
