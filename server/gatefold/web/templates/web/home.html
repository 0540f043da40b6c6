{% extends "web/base.html" %}
{% from "web/components.html" import cover, feature, notices %}

{% block title %}Your CDs and vinyl{% endblock %}

{% block main %}
<div class="panel">
    {{ notices() }}
    <div class="cover-fan">
        {% for pattern_seed in ("27", "1", "59") %}<span class="sleeve">{{ cover("Gatefold", pattern_seed) }}</span>{% endfor %}
    </div>
    <h1>Every album, in one place</h1>
    <p>Catalog your CDs and vinyl in the Gatefold app, then browse them here on any screen.</p>
    <ul class="card feature-list">
        {{ feature("barcode", "Scan to add", "Cover, details and tracks from a barcode") }}
        {{ feature("cloud", "Always backed up", "The same list on all your devices") }}
        {{ feature("link", "Share a link", "Notes and prices stay private") }}
    </ul>
    <a class="button button-primary" href="{{ url_for('owner.show_list') }}">See My Albums</a>
</div>
{% endblock %}

{% block footer_links %}<a href="{{ url_for('owner.delete_account') }}">Delete Account</a>{% endblock %}
