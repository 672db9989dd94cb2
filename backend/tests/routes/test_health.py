async def test_health_check_succeeds(anonymous_client):
    assert (await anonymous_client.get("/health")).json() == {"status": "ok"}
