{% from "support/components.html" import author_name, avatar, timestamp %}
{% from "web/components.html" import csrf_field, field_error, input %}
{% from "web/icons.html" import icon %}
<section class="thread" aria-label="Conversation">
    <div class="thread-header">
        <a class="icon-button" href="{{ build_inbox_url() }}" aria-label="Back to the inbox">{{ icon("arrow-left") }}</a>
        <div class="thread-author" id="thread-author" data-live>
            {{ avatar(conversation) }}
            <div>
                <h1>{{ author_name(conversation) }}</h1>
                <p>{{ "Closed" if conversation.is_closed else "Waiting for a reply" if conversation.unanswered_since else "Answered" }}</p>
            </div>
        </div>
        <form method="post" action="{{ url_for('inbox.set_status', conversation_id=conversation.id) }}">
            {{ csrf_field() }}
            <div id="thread-status" data-live>
                {% if conversation.is_closed %}
                <button class="chip" name="status" value="open">Reopen</button>
                {% else %}
                <button class="chip" name="status" value="closed">{{ icon("check") }}Close</button>
                {% endif %}
            </div>
        </form>
    </div>
    <div class="message-log" role="log" aria-label="Messages" tabindex="0">
        <ol id="messages" data-live>
            {% for message in messages %}
            <li class="message{{ ' message-reply' if message.from_support }}">
                <p class="bubble" dir="auto">{{ message.body }}</p>
                {% if message.diagnostics %}
                <div class="diagnostics">
                    <strong>{{ icon("phone") }}Diagnostic info</strong>
                    <dl>{% for name, value in message.diagnostics.items() %}<dt>{{ name }}</dt><dd>{{ value }}</dd>{% endfor %}</dl>
                </div>
                {% endif %}
                <p class="message-caption">{% if message.agent %}{{ message.agent.email }} · {% endif %}{{ timestamp(message.sent_at) }}</p>
            </li>
            {% endfor %}
        </ol>
    </div>
    <form class="composer" method="post">
        {{ csrf_field() }}
        {{ form.nonce() }}
        {{ form.body.label(class="visually-hidden") }}
        {{ input(form.body, placeholder="Write a reply", rows=2) }}
        <button class="button button-primary" aria-label="Send reply" title="Send (Ctrl+Enter)">{{ icon("arrow-up") }}</button>
        {{ field_error(form.body) }}
    </form>
</section>
