{% extends "web/base.html" %}
{% from "support/components.html" import author_name, avatar, timestamp %}
{% from "web/components.html" import illustration, page_links, sign_out_form, stylesheet %}
{% from "web/icons.html" import icon %}

{% block title %}{% if page.unanswered_count %}({{ page.unanswered_count }}) {% endif %}Inbox{% endblock %}

{% block head %}
{{ stylesheet("inbox") }}
{{ stylesheet("thread") }}
{{ stylesheet("pagination") }}
<script type="module" src="{{ url_for('assets.get_file', filename='inbox.js') }}"></script>
{% endblock %}

{% block home_url %}{{ url_for("inbox.show_inbox") }}{% endblock %}

{% block actions %}{{ sign_out_form(url_for("inbox.sign_out")) }}{% endblock %}

{% block main %}
<div class="notice" id="connection-notice" role="status" hidden>{{ icon("alert") }}Live updates are paused. Check your connection, or sign in again.</div>
<div class="inbox{{ ' has-thread' if conversation }}">
    <section class="conversation-pane" aria-label="Conversations">
        {% if conversation %}<h2 class="inbox-title">Inbox</h2>{% else %}<h1 class="inbox-title">Inbox</h1>{% endif %}
        <p id="unanswered-count" data-live>{{ page.unanswered_count | format_count }} waiting for a reply</p>
        <nav class="segments" aria-label="Status">
            <a href="{{ url_for('inbox.show_inbox') }}" {% if not page.is_closed %}aria-current="page"{% endif %}>Open</a>
            <a href="{{ url_for('inbox.show_inbox', status='closed') }}" {% if page.is_closed %}aria-current="page"{% endif %}>Closed</a>
        </nav>
        <div class="conversations" id="conversations" data-live>
            {% if page.conversations %}
            <ul>
                {% for item in page.conversations %}
                <li><a class="conversation" href="{{ build_inbox_url(conversation_id=item.id) }}" {% if item == conversation %}aria-current="true"{% endif %}>
                    {{ avatar(item) }}
                    <strong>{{ author_name(item) }}</strong>
                    {{ timestamp(item.last_message_at) }}
                    <span class="conversation-preview">{{ item.last_message_preview }}</span>
                    {% if item.unanswered_since and not item.is_closed %}<span class="unanswered">Unanswered</span>{% endif %}
                </a></li>
                {% endfor %}
            </ul>
            {{ page_links(page.pagination, build_inbox_url) }}
            {% else %}
            <div class="panel">
                {{ illustration("check") }}
                <h2>{{ "Nothing closed yet" if page.is_closed else "All caught up" }}</h2>
                <p>{{ "Conversations you close are kept here." if page.is_closed else "New messages appear here as they arrive." }}</p>
            </div>
            {% endif %}
        </div>
    </section>
    {% if conversation %}
    {% include "support/thread.html" %}
    {% else %}
    <div class="thread thread-empty">
        <div class="panel">
            {{ illustration("chat") }}
            <h2>Choose a conversation</h2>
            <p>Whoever has waited longest is at the top.</p>
        </div>
    </div>
    {% endif %}
</div>
{% endblock %}

{% block footer %}{% endblock %}
