async def test_deleting_the_account_closes_its_socket(connect, rider):
    socket = await connect(rider)

    await rider.delete("/me")

    assert await socket.wait_until_closed() == "server disconnect"
