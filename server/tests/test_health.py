def test_health_reports_a_responding_database(anonymous_client):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})
