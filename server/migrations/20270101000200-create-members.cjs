/**
 * Members, their seats and the postcode list. The models in src/models describe the columns.
 *
 * Release tables have no foreign keys: the importer is their only writer, replaces them in bulk,
 * and checks member ids itself so that an error can name the file and line.
 */
module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE constituencies (
        id integer PRIMARY KEY,
        name text NOT NULL,
        boundary_set smallint NOT NULL,
        ons_code text NOT NULL,
        UNIQUE (boundary_set, ons_code)
      );

      CREATE TABLE postcode_groups (
        sector text COLLATE "C" NOT NULL,
        boundary_set smallint NOT NULL,
        ons_code text,
        units text[] NOT NULL
      );
      CREATE INDEX postcode_groups_by_sector ON postcode_groups (sector);

      CREATE TABLE members (
        id integer PRIMARY KEY,
        name text NOT NULL,
        sort_name text NOT NULL,
        initials text NOT NULL,
        is_current boolean NOT NULL,
        service_periods jsonb NOT NULL,
        party_history jsonb NOT NULL
      );

      CREATE TABLE memberships (
        member_id integer NOT NULL,
        from_date date NOT NULL,
        to_date date,
        constituency_id integer NOT NULL,
        constituency_name text NOT NULL,
        PRIMARY KEY (member_id, from_date)
      );
      CREATE INDEX memberships_by_constituency ON memberships (constituency_id, from_date);

      CREATE TABLE portraits (
        member_id integer PRIMARY KEY,
        content_hash text NOT NULL,
        phone_jpeg bytea NOT NULL,
        graphic_jpeg bytea NOT NULL
      );

      CREATE TABLE member_years (
        member_id integer NOT NULL,
        year_id text NOT NULL,
        name text NOT NULL,
        sort_name text NOT NULL,
        initials text NOT NULL,
        portrait_hash text,
        party text NOT NULL,
        party_abbreviation text,
        party_colour text,
        constituency text NOT NULL,
        is_member boolean NOT NULL,
        is_part_year boolean NOT NULL,
        left_during_year boolean NOT NULL,
        periods jsonb NOT NULL,
        has_claim_rows boolean NOT NULL,
        search_name text GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
        search_text text
          GENERATED ALWAYS AS (normalize_search_text(name || ' ' || constituency)) STORED,
        PRIMARY KEY (member_id, year_id)
      );
      CREATE INDEX member_years_sitting ON member_years (year_id) WHERE is_member;
      CREATE INDEX member_years_search ON member_years
        USING gin (year_id, search_text gin_trgm_ops);
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query(
      'DROP TABLE member_years, portraits, memberships, members, postcode_groups, constituencies',
    );
  },
};
