{% extends "share/layout.html" %}
{% from "web/components.html" import csrf_field, feature, labeled_field %}

{% block title %}Delete your account{% endblock %}

{% block main %}
<div class="panel">
    <h1>Delete your account</h1>
    <p>This erases {{ email }} and everything stored with it. It can’t be undone.</p>
    <ul class="card feature-list">
        {{ feature("cloud", "Your backup is erased", "Albums, cover photos and help messages") }}
        {{ feature("link", "Your shared link stops", "Nobody can open it again") }}
        {{ feature("phone", "Your phone keeps its albums", "Restore Purchase brings back your unlock") }}
    </ul>
    <form class="card form" method="post">
        {{ csrf_field() }}
        <input autocomplete="username" value="{{ email }}" hidden>
        {{ labeled_field(form.password, autocomplete="current-password") }}
        <button class="button button-danger">Delete Account</button>
    </form>
    <a class="button" href="{{ url_for('owner.show_list') }}">Keep My Account</a>
</div>
{% endblock %}

{% block footer_links %}{% endblock %}
