/** IPSA's annual totals and claims. The models in src/models describe the columns. */
module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE member_totals (
        member_id integer NOT NULL,
        year_id text NOT NULL,
        measure text NOT NULL
          CHECK (measure IN ('total', 'staffing', 'office', 'accommodation', 'travel', 'other')),
        amount_pence integer,
        budget_state text CHECK (budget_state IN ('capped', 'uncapped', 'none', 'not_published')),
        budget_pence integer,
        budget_reason text,
        national_rank integer,
        tie_count integer,
        is_in_median boolean NOT NULL DEFAULT false,
        PRIMARY KEY (member_id, year_id, measure)
      );
      CREATE INDEX member_totals_by_amount ON member_totals (year_id, measure, amount_pence);

      CREATE TABLE year_statistics (
        year_id text NOT NULL,
        measure text NOT NULL,
        ranked_member_count integer NOT NULL,
        ranked_sum_pence bigint NOT NULL,
        published_member_count integer NOT NULL,
        published_sum_pence bigint NOT NULL,
        median_pence integer,
        median_member_count integer NOT NULL,
        party_medians jsonb NOT NULL,
        PRIMARY KEY (year_id, measure)
      );

      -- Each word is indexed as written, for prefix matches, and as its English stem. Every lexeme
      -- starts with year_id's first year ("2025toner"), so a search reads no other year's entries.
      -- Words are cut to 200 characters, which leaves room for the year within the lexeme limit.
      CREATE FUNCTION build_claim_vector(year_id text, normalized_text text) RETURNS tsvector
      LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
      RETURN array_to_tsvector(ARRAY(
        SELECT left(year_id, 4) || left(lexeme, 200)
        FROM unnest(to_tsvector('simple', normalized_text) || to_tsvector('english', normalized_text))
      ));

      -- Every word of query_text must match, as a prefix or by its stem. NULL if it has no words.
      -- One or two characters must match whole: as prefixes, "B&Q" would find "Business Quarterly".
      CREATE FUNCTION build_claim_query(year_id text, query_text text) RETURNS tsquery
      LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
      RETURN (
        SELECT string_agg(
          CASE WHEN length(word) <= 2 THEN year || word
          ELSE '(' || concat_ws(' | ', year || word || ':*', year || stems[1]) || ')'
          END,
          ' & '
        )::tsquery
        FROM left(year_id, 4) AS year,
          string_to_table(normalize_search_text(query_text), ' ') AS word,
          ts_lexize('english_stem', word) AS stems
      );

      CREATE TABLE claims (
        id text COLLATE "C" PRIMARY KEY,
        member_id integer NOT NULL,
        year_id text COLLATE "C" NOT NULL,
        date date NOT NULL,
        amount_pence integer NOT NULL,
        is_aggregate boolean NOT NULL,
        category text NOT NULL
          CHECK (category IN ('staffing', 'office', 'accommodation', 'travel', 'other')),
        status text NOT NULL CHECK (status IN ('Paid', 'Repaid', 'Not Paid', 'Part Paid')),
        cost_type text NOT NULL,
        source_category text NOT NULL,
        claim_number text,
        description text,
        short_description text,
        status_reason text,
        claimed_pence integer NOT NULL,
        paid_pence integer NOT NULL,
        not_paid_pence integer NOT NULL,
        repaid_pence integer NOT NULL,
        search_vector tsvector NOT NULL
      );
      CREATE INDEX claims_by_member ON claims (year_id, member_id, category);
      CREATE INDEX claims_by_date ON claims (year_id, date, id) WHERE NOT is_aggregate;
      CREATE INDEX claims_by_amount ON claims (year_id, amount_pence, id) WHERE NOT is_aggregate;
      CREATE INDEX claims_search ON claims USING gin (search_vector) WHERE NOT is_aggregate;

      CREATE TABLE claim_statistics (
        year_id text NOT NULL,
        category text NOT NULL,
        cost_type text NOT NULL,
        status text NOT NULL,
        claim_count integer NOT NULL,
        amount_pence bigint NOT NULL,
        PRIMARY KEY (year_id, category, cost_type, status)
      );
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(`
      DROP TABLE claim_statistics, claims, year_statistics, member_totals;
      DROP FUNCTION build_claim_query, build_claim_vector;
    `);
  },
};
