from sqlalchemy import func, select


async def count_rows(context, model):
    async with context.open_read_session() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def list_titles(client, path, **params):
    response = await client.get(path, params=params or None)
    return [item["title"] for item in response.json()["items"]]
