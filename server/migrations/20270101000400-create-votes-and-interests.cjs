/** Divisions, votes and the register of interests. The models in src/models describe the columns. */
module.exports = {
  async up(queryInterface) {
    await queryInterface.sequelize.query(`
      CREATE TABLE divisions (
        id integer PRIMARY KEY,
        date date NOT NULL,
        number integer NOT NULL,
        title text NOT NULL,
        aye_count integer NOT NULL,
        no_count integer NOT NULL,
        content_hash text NOT NULL
      );

      CREATE TABLE votes (
        member_id integer NOT NULL,
        date date NOT NULL,
        division_id integer NOT NULL,
        vote text NOT NULL CHECK (vote IN ('aye', 'no', 'both')),
        is_teller boolean NOT NULL,
        PRIMARY KEY (member_id, date, division_id)
      );

      CREATE TABLE interests (
        id integer PRIMARY KEY,
        parent_id integer,
        member_id integer NOT NULL,
        category text NOT NULL,
        category_number text NOT NULL,
        category_order integer NOT NULL,
        summary text NOT NULL,
        registered_date date,
        published_date date,
        updated_date date,
        payer_name text,
        description text,
        value_pence bigint,
        payment_type text,
        payment_regularity text,
        is_payment_donated boolean NOT NULL,
        hours_worked double precision,
        hours_period text,
        received_date date,
        start_date date,
        end_date date
      );
      CREATE INDEX interests_by_member ON interests (member_id, category_order);
    `);
  },

  async down(queryInterface) {
    await queryInterface.sequelize.query('DROP TABLE interests, votes, divisions');
  },
};
