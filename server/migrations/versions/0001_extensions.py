"""Install the extensions and the search normalisation function"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS postgis")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    # Removes accents, niqqud and bidi marks; folds final letters, quotes and maqaf.
    # A generic plan of a search would call it on the pattern for every row, and could not tell a
    # rare word from a common one. The COST, which inlined SQL would lose, rules such plans out.
    op.execute(
        r"""
        CREATE FUNCTION normalize_search_text(source text) RETURNS text
        LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE COST 1000000
        AS $body$ BEGIN RETURN translate(
            regexp_replace(
                lower(normalize(source, NFD)),
                '[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u200e\u200f\u202a-\u202e\u2066-\u2069]',
                '',
                'g'
            ),
            $$ךםןףץ׳’‘`״“”־$$,
            $$כמנפצ''''$$ || repeat('"', 3) || '-'
        ); END $body$
        """
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION normalize_search_text")
