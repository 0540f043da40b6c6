{% from "web/icons.html" import icon %}

{% macro author_name(conversation) -%}
{{ conversation.account.email if conversation.account else "Guest " ~ conversation.id }}
{%- endmacro %}

{% macro avatar(conversation) %}
{% if conversation.account %}
<span class="avatar" aria-hidden="true">{{ conversation.account.email[0] | upper }}</span>
{% else %}
<span class="avatar avatar-guest">{{ icon("phone") }}</span>
{% endif %}
{% endmacro %}

{# inbox.js rewrites the text in the agent's time zone. #}
{% macro timestamp(value) -%}
<time datetime="{{ value.isoformat(timespec='seconds') }}">{{ value | format_utc_time }}</time>
{%- endmacro %}
