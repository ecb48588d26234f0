import { itFinds, itFindsInAnyLayout, read } from '../../../testing/citations';
import { describeRealText, library } from '../../../testing/statutes';

const messages = text => read(text).notices.map(notice => notice.message);
const ids = text => read(text).direct.map(hit => hit.articleId);
const textOf = id => library.article(id).text;

// Model-written examples.
describeRealText('citations as documents write them', () => {
  itFinds(
    'an ordinary word before our name',
    `
    原告援用民法典第585条 → 民585
    肯德基 消法55条 → 消55
    固原 劳动合同法第47条 → 劳47
    工资2000 劳动合同法第47条 → 劳47
    美国 代购 消法55条 → 消55
    被告于2018年违反《公司法》第20条 → 公20
    同时适用的民法典第577条 → 民577
    未成年人 个人信息保护法第31条 → 个31
    《合同法》已废止《民法典》第577条 → 民577
    离婚时适用的《民法典》第1087条 → 民1087
    《最新劳动合同法》第37条 → 劳37
    关于适用民法典合同编的规定，见第467条 → 民467
  `,
  );

  itFinds(
    'a topic',
    `
    民法典霸王条款第497条 → 民497
    民法典 合同解释 第466条 → 民466
    民法典 定金 第586条 → 民586
    劳动合同法关于试用期的规定第19条 → 劳19
    《民法典》的相关法律规定第1079条 → 民1079
    根据第47条 → 民47 个47 劳47 消47 公47
    民法典 更正、删除 第1028条 → 民1028
    《民法典》关于口头合同的第469条 → 民469
    《民法典》关于违约责任的规定（第577条） → 民577
    《民法典》第九章“买卖合同”第595条 → 民595
    《民法典》第496条规定了格式条款⏎第497条规定了无效情形 → 民496 民497
    民法典第1245条狗咬人 → 民1245
    民法典 1087 分割 → 民1087
    1077 离婚 → 民1077
    离婚 1077 → 民1077
    1079 家暴 → 民1079
    47 经济补偿 → 劳47
    劳动合同39条 → 劳39
    老板按劳动合同39条开除我 → 劳39
    39(2) → 民39 个39 劳39 消39 公39
  `,
  );

  itFinds(
    'a longer title, or a paper',
    `
    民法典 担保制度解释 第17条 →
    民法典 时间效力规定 第1条 →
    《民法典》及其司法解释第5条 →
    《〈公司法〉司法解释三》第13条 →
    某高院关于适用《劳动合同法》若干问题的意见第9条 →
    根据公司法及公司章程第8条 →
    劳动合同法第38条及劳部发〔1995〕309号文第53条 → 劳38
    民法典第585条规定了违约金。双方签订了租赁合同，其中第八条写有三万元。 → 民585
    民法典第585条规定了违约金。双方在第八条约定了三万元，第九条也有效。 → 民585
  `,
  );

  itFinds(
    'a small number after words that we do not know',
    `
    建工第5条 →
    依据民法典第497条，会员卡背面第23条无效，第24条亦同 → 民497
    民法典第563条与UCP600第14条规定 → 民563
    根据民法典第1079条，情形有：第一条，重婚；第二条，家暴 → 民1079
    根据劳动合同法第39条，你的情况是其中第二条 → 劳39
    劳动合同法第38条，经济补偿第46条，此外第87条 → 劳38 劳46 劳87
    公司主张劳动合同法第39条，但不存在第40条情形，也不属于41条 → 劳39 劳40 劳41
    劳动合同法第82条是罚则，第10条要求尽快签约。第7条 → 劳82 劳10 劳7
    民法典第509条讲全面履行，第7条讲诚信 → 民509 民7
    民法典第563条不同，切勿混淆第580条 → 民563 民580
  `,
  );

  itFinds(
    'a number too high for the document in force',
    `
    根据民法典第621条，合同第5条的检验期为7日，依第622条，该期限过短 → 民621 民622
    公司法第66条，公司章程第120条规定了表决，第121条规定了回避 → 公66
    《民法典》吸收了《物权法》第106条，在第311条规定了善意取得 → 民311
    民法典婚姻法第1079条 → 民1079
    民法典 合同法第52条 →
  `,
  );

  itFinds(
    'scopes',
    `
    《公司法》第135条规定：“依照《证券法》第五条办理。”第136条规定 → 公135 公136
    《劳动法》第44条规定："依照劳动合同法第31条支付。"第45条规定 → 劳31
    《民法典》第577条。原告称：“合同第5条无效，第6条也无效。”本院认为，第584条 → 民577 民584
    《物权法》第106条（现《民法典》第311条）、第107条（现第312条） → 民311 民312
    离婚冷静期（《民法典》第1077条）和诉讼离婚（第1079条） → 民1077 民1079
    《民法典》第1165条（参见《侵权法研究》，第25页）、第1166条 → 民1165 民1166
    第39条（劳动合同法）、第55条（消法） → 劳39 消55
  `,
  );

  itFinds(
    'a name without a number',
    `
    民法典第577条沿袭了合同法的规定，第584条则明确了赔偿范围 → 民577 民584
    《公司法》第一条规定，根据宪法，制定本法。第七条规定 → 公1 公7
    民法典第1165条借鉴了德国民法典，第1166条规定无过错责任 → 民1165 民1166
    《民法典》第5条讲自愿。对于试用期，《劳动合同法》另有规定。第19条规定了期限。 → 民5 劳19
    《劳动合同法》第39条如此，《劳动法》也有规定，见第25条 → 劳39
  `,
  );

  itFinds(
    'a defined short name',
    `
    《中华人民共和国消费者权益保护法》（以下简称消权法）第55条，民法典第5条，消权法第24条 → 消55 民5 消24
    《中华人民共和国劳动合同法》（“《劳动法》”）第5条，劳动法第7条 → 劳5 劳7
    《劳动合同法》（下称合同法）第39条及《中华人民共和国合同法》第40条 → 劳39
    《某某会议纪要》（以下简称某会）第5条和民法典第5条，某会第17条 → 民5
  `,
  );

  itFinds(
    'the numbers of pasted provisions',
    `
    第七条 一方依据民法典第一千零九十二条起诉的，应予受理。⏎第八条 一方请求返还财物的，应予支持。 → 民1092
    第七条一方依据民法典第一千零九十二条起诉的，应予受理。第八条一方请求返还财物的，应予支持。 → 民1092
    根据《劳动合同法》，双方订立本合同。第一条 劳动合同期限为三年，期满续订。第二条 工作内容为销售，地点不变。 →
    根据《民法典》及有关法律法规，双方订立本合同。⏎第一条 房屋⏎第二条 租期 →
    第十二条 依据《民法典》第563条解除。⏎第十三条 争议解决⏎第十四条 其他 → 民563
    将第三条修改为：“依照民法典第八百四十七条处理。”将第五条修改为：“依照民法典第五百条处理。” → 民847 民500
    《民法典》第1062条 共同财产包括工资、奖金等。第1063条 个人财产包括婚前财产等。 → 民1062 民1063
    民法典第577条。上诉人的第一条上诉理由不成立。 → 民577
  `,
  );

  itFindsInAnyLayout(
    'an interpretation that mentions our law, then goes on',
    `
    《某某解释》第四十五条规定，用人单位有劳动合同法第三十八条情形的，应当补偿。⏎第四十六条规定，年限合并计算。 → 劳38
    《某某解释》第六十五条规定，应当以民法典第五百八十四条规定的损失为基础；第六十六条规定，法院应当释明。 → 民584
    《某某解释》第八十六条，民法典第一千零九十一条规定的赔偿包括精神损害。第八十七条，责任主体为配偶。 → 民1091
    根据《民事诉讼法》第六十七条规定，当事人应当举证，被告违反了劳动合同法第十条。第八十二条规定，应当赔偿。 → 劳10 劳82
  `,
  );

  itFindsInAnyLayout(
    'a letter that mentions a clause, then goes back to the law',
    `
    贵司违反《劳动合同法》第三十条及劳动合同第五条，故委托人依第三十八条解除合同，并依第四十六条主张补偿。 → 劳30 劳38 劳46
    依据《消费者权益保护法》第二十六条，贵司《会员协议》第9条无效；按照第五十三条，贵司应退回预付款。 → 消26 消53
    依照《劳动合同法》第八十二条。合同第三条写的试用期过长，不符合第十九条。 → 劳82 劳19
    根据《民法典》第七百二十二条，《租赁合同》第三条约定了租金，根据第十二条，逾期应付违约金。 → 民722
    根据《劳动合同法》第十四条，《员工手册》第12条规定了旷工，依据第15条，公司可以处分。 → 劳14
  `,
  );

  itFindsInAnyLayout(
    'a contract quoted in full',
    `
    依照《劳动合同法》第十条，双方签了字，内容为：“第一条：甲方出资。第二条：乙方经营。”依照第八十二条，应付二倍工资。 → 劳10 劳82
    依照《劳动合同法》第十条，双方书面约定如下：⏎第一条 合同期限三年⏎第二条 岗位为销售 → 劳10
    依照《劳动合同法》第十条，其主要内容为：“第3条 甲方应按月支付工资；第4条 乙方应遵守纪律。” → 劳10
    劳动合同法⏎第一条：立法目的⏎第二条：适用范围 → 劳1 劳2
  `,
  );

  itFindsInAnyLayout(
    'bullets, page numbers and quoted mail',
    `
    劳动合同法⏎- 第39条、第40条⏎- 第46条 → 劳39 劳40 劳46
    劳动合同法⏎-第36条⏎-第46条⏎-第82条 → 劳36 劳46 劳82
    劳动合同法⏎– 39⏎– 46⏎– 87 → 劳39 劳46 劳87
    民法典⏎- 第5条 自愿⏎- 第7条 诚信⏎消法⏎- 第24条⏎- 第55条 → 民5 民7 消24 消55
    劳动合同法第36条 - 第38条、第40条 - 第41条 → 劳36 劳37 劳38 劳40 劳41
    依照《民法典》第五百七十⏎— 12 —⏎七条之规定 → 民577
    依照《民法典》第509条、⏎- 3 -⏎577条之规定 → 民509 民577
    依照《民法典》⏎3⏎第五百七十七条之规定 → 民577
    > > 根据《中华人民共和国劳动⏎> > 合同法》第四⏎> > 十六条 → 劳46
  `,
  );

  itFindsInAnyLayout(
    'a list that was cut off',
    `
    《民法典》第七条、第五百条至第五…… → 民7 民500
    《民法典》第7条、第1076条至第10 → 民7 民1076
    《民法典》第七条、第五百 → 民7
    劳动合同法第39条、第40 → 劳39 劳40
  `,
  );

  test.each([
    ['民法典第七条、第五百', '第五百'],
    ['民法典第722条，合同第3条写了租金，根据第12条应付违约金', '第12条'],
    ['根据民法典第1079条，情形有：第一条，重婚', '第一条'],
  ])('%s names the number that it skips', (text, skipped) => {
    expect(messages(text)).toEqual([expect.stringContaining(skipped)]);
  });

  itFinds(
    'layout',
    `
    劳动合 同法第三十 九条 → 劳39
    民法典第 1 0 7 7 条 → 民1077
    民法典第584条²、第585条③ → 民584 民585
    民法典第五百⏎第 3 页 共 9 页⏎八十四条 → 民584
    民法典：⏎- 第577条⏎- 第584条 → 民577 民584
    《民法典》⏎1. 第577条⏎2. 第584条 → 民577 民584
    《民法典》⏎（一）第577条⏎（二）第584条 → 民577 民584
  `,
  );

  test.each([
    '996 加班',
    '500 赔偿',
    '劳动合同10条常识',
    '1、《民法典》 2、《公司法》',
    '《民法典》共7编、1260条',
  ])('%s cites nothing', text => expect(read(text).isCitation).toBe(false));

  test('a table of figures hides no citation beside it', () => {
    const table = '一 25 3,400.00 张三\n'.repeat(101);
    expect(ids(`民法典第5条。${table}消法55，${table}第8条规定`)).toEqual([
      'civil-code-5',
      'consumer-rights-55',
      'consumer-rights-8',
    ]);
  });

  test('a footnote’s mark is no pinpoint', () => {
    expect(read('民法典[1]第585条[2]')).toMatchObject({
      direct: [{ articleId: 'civil-code-585', parts: [] }],
      notices: [],
    });
  });

  test('an article stands where it is first cited, with all its cited parts', () => {
    expect(
      read('民法典第585条第3款、第577条。又见消法第55条和民法典第585条第1款')
        .direct,
    ).toEqual([
      { articleId: 'civil-code-585', parts: [0, 2] },
      { articleId: 'civil-code-577', parts: [] },
      { articleId: 'consumer-rights-55', parts: [] },
    ]);
  });

  test.each([
    '民法典合同编通则解释',
    '民法典婚姻家庭编解释一',
    '民法典担保制度解释',
    '合同编通则解释',
  ])('the notice gives all of %s', title => {
    expect(messages(`${title}第65条`)).toEqual([`本应用未收录《${title}》`]);
  });

  test('one notice gathers what we do not hold, and puts only sure titles in 《》', () => {
    expect(
      messages(
        '被告未履行种子法第7条、工伤保险条例第14条、《劳动法》第3条、合同第5条、劳动法第4条',
      ),
    ).toEqual([
      '本应用未收录“种子法”《工伤保险条例》《劳动法》，也未收录合同、章程等文件，第5条未当作法律的条号',
    ]);
    expect(
      messages(
        [1, 2, 3, 4, 5].map(number => `民法典第${number}条第9款`).join(),
      ),
    ).toEqual([expect.stringMatching(/第三条没有第九款.*另有 2 条/)]);
  });
});

describeRealText('quoted wording', () => {
  test.each([
    ['《劳动法》第八十二条', 'labor-contract-82', []],
    ['《合伙企业法》第二十条', 'civil-code-970', []],
    ['《民法典》第1078条', 'civil-code-1077', ['civil-code-1078']],
  ])('after %s, that of %s adds nothing', (cited, id, own) => {
    expect(ids(`根据${cited}规定：“${textOf(id)}”`)).toEqual(own);
  });

  test('settles the law of a number against the law in force', () => {
    const text = `民法典第5条。第八十二条规定，${textOf('labor-contract-82')}`;
    expect(ids(text)).toEqual(['civil-code-5', 'labor-contract-82']);
    expect(messages(text)).toEqual([]);
  });

  test('gives no hit where an earlier law had the same words', () => {
    expect(ids(`合同法第107条：${textOf('civil-code-577')}`)).toEqual([]);
    expect(ids(`民法总则第5条。第153条：${textOf('civil-code-153')}`)).toEqual(
      [],
    );
  });
});

describeRealText('earlier laws', () => {
  const earlier = text =>
    read(text)
      .earlier.map(
        ({ law, number, isAssumed }) =>
          law.shortTitle + number + (isAssumed ? '?' : ''),
      )
      .join(' ');

  test.each([
    [
      '合同法第52-54条，物权法第106条，合同法第52条',
      '合同法52 合同法53 合同法54 物权法106',
      [],
    ],
    [
      '民总188，民通135、《民通》第136条',
      '民法总则188 民法通则135 民法通则136',
      [],
    ],
    ['侵权法第6条', '侵权责任法6', []],
    ['收养法第33-99条', '收养法33 收养法34', []],
    ['1986年《民法通则》第106条', '民法通则106', []],
    ['公司法第71条', '公司法71?', [71]],
    ['公司法第218-219条', '公司法218?', [218, 219]],
    ['公司法第71条。旧公司法第71条', '公司法71', [71]],
    [
      '新公司法第71条、2024年公司法第72条、公司法（2023）第73条',
      '',
      [71, 72, 73],
    ],
    ['当时《公司法》第71条', '公司法71', []],
    ['2013年公司法第71条', '公司法71', []],
    ['合同签订时有效的《公司法》第71条', '公司法71', []],
    ['《公司法》（2018年10月26日第四次修正）第71条', '公司法71', []],
    [
      '《公司法》（2018年修正，以下简称公司法）第20条，公司法第71条，新公司法第84条',
      '公司法20 公司法71',
      [84],
    ],
    ['公司法第71条（现第84条）、第72条', '公司法71 公司法72', [84]],
    ['公司法第84条（原第71条）', '公司法71', [84]],
  ])('%s gives "%s"', (text, expected, numbers) => {
    expect(earlier(text)).toBe(expected);
    expect(ids(text)).toEqual(numbers.map(number => `company-${number}`));
    expect(messages(text)).toEqual([]);
  });

  test('says that a law never had a number', () => {
    expect(messages('合同法第500条')).toEqual([
      '《合同法》（1999年通过）共428条，没有第500条',
    ]);
  });

  test('a bare number and a version that we lack give none', () => {
    expect(earlier('第71条') + earlier('1999年公司法第71条')).toBe('');
  });

  test.each(['居民通过决议', '村民总100人', '民通意见第68条'])(
    '%s names none',
    text => {
      expect(earlier(text)).toBe('');
      expect(messages(text).join()).not.toContain('废止');
    },
  );

  test.each(['合同法500', '婚姻法99', '合同法 500'])(
    '%s leaves no words to search for',
    text => {
      expect(read(text)).toMatchObject({ isCitation: true, rest: '' });
    },
  );

  test('a filter that hides today’s law says so', () => {
    expect(read('合同法52', 'company').notices).toEqual([
      { message: '当前筛选隐藏了《民法典》', action: { kind: 'clearFilter' } },
    ]);
  });
});

describeRealText('the rest of a query', () => {
  test.each([
    ['民法典第一编第六章 日内 撤销', ['民事法律行为'], '日内 撤销'],
    ['民法典合同编 违约金', ['合同'], '违约金'],
    ['民法典第三编 合同解除', ['合同'], '合同解除'],
    ['第一节 夫妻关系', ['夫妻关系'], ''],
    ['根据劳动合同法第39条的规定，公司能开除我吗', [], '公司能开除我吗'],
    ['合同第一条写的试用期合法吗', [], '写的试用期合法吗'],
    ['请问民法典第1077条是什么意思？', [], ''],
    ['星际航行法第3条', [], ''],
    ['消法 退货', [], '消法 退货'],
  ])('%s', (query, headings, rest) => {
    expect(read(query)).toMatchObject({
      contents: headings.map(name => ({ name })),
      rest,
    });
  });
});
