"""Keep the totals of public routes and businesses for each cell of the maps' grids"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"

_CREATE_SHARED_FUNCTIONS = """
CREATE FUNCTION convert_uuid_to_bits(id uuid) RETURNS bit(128)
LANGUAGE sql IMMUTABLE PARALLEL SAFE RETURN ('x' || replace(id::text, '-', ''))::bit(128);

CREATE FUNCTION add_to_map_cells(
    table_name text, weight int, id uuid, lat float8, lng float8, facet_values text[]
) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    -- Two transactions that move items in opposite directions would deadlock on the cells.
    PERFORM pg_advisory_xact_lock(hashtextextended('map_cells', 0));
    INSERT INTO map_cells AS cell
        (layer, cell_size, has_facets, south, west, facets, item_count, lat_sum, lng_sum, id_xor)
    SELECT
        table_name, size, keeps_facets, floor(lat / size) * size, floor(lng / size) * size,
        CASE WHEN keeps_facets THEN facet_values ELSE '{}' END,
        weight, weight * lat, weight * lng, convert_uuid_to_bits(id)
    FROM
        unnest(ARRAY[0.5, 0.25, 0.125, 0.0625]::float8[]) AS size,
        unnest(ARRAY[false, true]) AS keeps_facets
    ON CONFLICT ON CONSTRAINT pk_map_cells DO UPDATE SET
        item_count = cell.item_count + excluded.item_count,
        lat_sum = cell.lat_sum + excluded.lat_sum,
        lng_sum = cell.lng_sum + excluded.lng_sum,
        id_xor = cell.id_xor # excluded.id_xor;
END
$$;

CREATE FUNCTION add_to_map_cells(item routes, weight int) RETURNS void LANGUAGE sql AS $$
    SELECT add_to_map_cells(
        'routes', weight, item.id, item.start_lat, item.start_lng,
        ARRAY[item.region, item.difficulty, item.riding_type]::text[]
    ) WHERE item.visibility = 'public' AND item.hidden_at IS NULL
$$;

CREATE FUNCTION add_to_map_cells(item businesses, weight int) RETURNS void LANGUAGE sql AS $$
    SELECT add_to_map_cells(
        'businesses', weight, item.id, item.lat, item.lng, ARRAY[item.type]::text[]
    ) WHERE item.hidden_at IS NULL
$$;

CREATE FUNCTION update_map_cells() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP <> 'INSERT' THEN PERFORM add_to_map_cells(OLD, -1); END IF;
    IF TG_OP <> 'DELETE' THEN PERFORM add_to_map_cells(NEW, 1); END IF;
    RETURN NULL;
END
$$
"""

_COUNTED_COLUMNS_BY_TABLE = {
    "routes": "start_lat, start_lng, region, difficulty, riding_type, visibility, hidden_at",
    "businesses": "lat, lng, type, hidden_at",
}


def upgrade() -> None:
    op.create_table(
        "map_cells",
        sa.Column("layer", sa.Text(), nullable=False),
        sa.Column("cell_size", sa.Float(), nullable=False),
        sa.Column("has_facets", sa.Boolean(), nullable=False),
        sa.Column("south", sa.Float(), nullable=False),
        sa.Column("west", sa.Float(), nullable=False),
        sa.Column("facets", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.Column("lat_sum", sa.Float(), nullable=False),
        sa.Column("lng_sum", sa.Float(), nullable=False),
        sa.Column("id_xor", postgresql.BIT(length=128), nullable=False),
        sa.PrimaryKeyConstraint(
            "layer", "cell_size", "has_facets", "south", "west", "facets", name=op.f("pk_map_cells")
        ),
    )
    op.execute(_CREATE_SHARED_FUNCTIONS)
    for table_name, columns in _COUNTED_COLUMNS_BY_TABLE.items():
        # Deferred, so that the cells are locked last, and only during the commit.
        op.execute(
            f"CREATE CONSTRAINT TRIGGER update_map_cells"
            f" AFTER INSERT OR DELETE OR UPDATE OF {columns} ON {table_name}"
            f" INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_map_cells()"
        )
        op.execute(f"SELECT add_to_map_cells(item, 1) FROM {table_name} AS item")


def downgrade() -> None:
    op.execute("DROP FUNCTION update_map_cells CASCADE")
    op.execute(
        "DROP FUNCTION add_to_map_cells(routes, int), add_to_map_cells(businesses, int),"
        " add_to_map_cells(text, int, uuid, float8, float8, text[]), convert_uuid_to_bits"
    )
    op.drop_table("map_cells")
